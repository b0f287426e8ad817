import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { classifyConfirmation } from '../../../rules/burnConfirmation.js';
import { loadBurnPreview } from '../../../services/burnPreview.js';
import { deleteArchive } from '../../../services/erasure.js';
import { recogniseStrokes } from '../../../services/recognition.js';
import { readRecord } from '../../../services/storage/database.js';
import { RECORDS } from '../../../services/storage/records.js';
import { logFailure } from '../../../utils/logger.js';

const FEEDBACK_DELAY_MS = 700;

// Typed text takes precedence, so that a user whose handwriting was misread need not clear it first.
const checkInput = async ({ strokes, typedText }) => {
  if (typedText.trim() !== '') {
    return { status: classifyConfirmation({ text: typedText }), text: typedText };
  }
  if (strokes.length === 0) {
    return { status: 'empty' };
  }
  try {
    const recognition = await recogniseStrokes(strokes);
    return { status: classifyConfirmation(recognition), text: recognition.text };
  } catch (error) {
    logFailure('recogniseStrokes', error);
    return { status: 'recognitionFailed' };
  }
};

/**
 * Holds the confirmation form. `submitInput` deletes the archive if the input is the confirmation word, then calls
 * `onDeleted` with the result of loadBurnPreview. `liveResult` and `rejection` are `{ status, text }` or null.
 */
const useBurnConfirmation = (onDeleted) => {
  const navigation = useNavigation();
  const [input, setInput] = useState({ strokes: [], typedText: '' });
  const [liveResult, setLiveResult] = useState(null);
  const [rejection, setRejection] = useState(null);
  const [isSubmitting, setIsSubmitting] = useState(false);

  useEffect(() => {
    let isCurrent = true;
    const timer = setTimeout(async () => {
      const result = await checkInput(input);
      if (isCurrent) {
        setLiveResult(result);
      }
    }, FEEDBACK_DELAY_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [input]);

  const updateInput = (fields) => {
    setInput({ ...input, ...fields });
    setLiveResult(null);
    setRejection(null);
  };

  const deleteWithPreview = async () => {
    try {
      const preview = await loadBurnPreview();
      // Going back while recognition is still running withdraws the confirmation.
      if (navigation.isFocused()) {
        await deleteArchive();
        onDeleted(preview);
      }
    } catch (error) {
      logFailure('deleteArchive', error);
      setRejection({ status: readRecord(RECORDS.pendingErasure) ? 'deletionIncomplete' : 'deletionFailed' });
    }
  };

  const submitInput = async () => {
    setIsSubmitting(true);
    const result = await checkInput(input);
    if (result.status === 'confirmed') {
      await deleteWithPreview();
    } else {
      setRejection(result);
    }
    setIsSubmitting(false);
  };

  return {
    ...input,
    liveResult,
    rejection,
    isSubmitting,
    submitInput,
    addStroke: (points) => updateInput({ strokes: [...input.strokes, { id: input.strokes.length, points }] }),
    clearStrokes: () => updateInput({ strokes: [] }),
    setTypedText: (typedText) => updateInput({ typedText }),
  };
};

export default useBurnConfirmation;
