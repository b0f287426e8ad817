import axios from 'axios';
import { parseAnswerStream, readStreamedText } from '../api/answerStream.js';
import { NDJSON_CONTENT_TYPE } from '../api/schemas.js';
import { REQUEST_TIMEOUT_MS } from '../constants/limits.js';

const PATH_BY_REPLY_KIND = { reply: '/reply', firstLine: '/first-line', drawingComment: '/drawing' };

export const createBackendClient = ({ baseUrl }) => {
  const http = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  /** Resolves to the whole answer. `onText` receives the reply text so far while it streams. */
  const requestAnswer = async (replyKind, body, { signal, onText }) => {
    const response = await http.post(PATH_BY_REPLY_KIND[replyKind], body, {
      signal,
      headers: { Accept: NDJSON_CONTENT_TYPE },
      responseType: 'text',
      onDownloadProgress: ({ event }) => onText(readStreamedText(event.target.responseText)),
    });
    return parseAnswerStream(response.data);
  };

  const deleteInstall = async (installId) => {
    await http.delete(`/install/${installId}`);
  };

  return { requestAnswer, deleteInstall };
};
