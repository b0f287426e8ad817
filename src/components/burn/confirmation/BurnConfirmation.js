import { useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { countPages } from '../../../services/storage/entryIndex.js';
import ExportButton from '../../export/ExportButton.js';
import PenTracker from '../../ink/PenTracker.js';
import SidebarLayout from '../../ui/SidebarLayout.js';
import BurnConsequences from './BurnConsequences.js';
import ConfirmationForm from './ConfirmationForm.js';

const BurnConfirmation = ({ onDeleted }) => {
  const insets = useSafeAreaInsets();
  const [pageCount] = useState(countPages);

  // The form is outside the ScrollView, because a native scroll view cancels the pen strokes that start in it.
  const renderContent = ({ header, contentContainerStyle }) => (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={insets.top} style={styles.fill}>
      <ScrollView
        style={styles.fill}
        contentContainerStyle={contentContainerStyle}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
      >
        {header}
        <BurnConsequences pageCount={pageCount} />
      </ScrollView>
      <ConfirmationForm onDeleted={onDeleted} />
    </KeyboardAvoidingView>
  );

  return (
    <PenTracker>
      <SidebarLayout
        overline="Burn archive"
        title="Burn every page?"
        description="This cannot be undone."
        backLabel="Keep my pages"
        sidebar={<ExportButton label="Export them first" variant="primary" style={styles.exportButton} />}
        renderList={renderContent}
        testID="burn-confirmation"
      />
    </PenTracker>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  exportButton: { maxWidth: 360 },
});

export default BurnConfirmation;
