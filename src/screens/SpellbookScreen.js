import { useState } from 'react';
import BindingDialog from '../components/spellbook/BindingDialog.js';
import BoundWordsPanel from '../components/spellbook/BoundWordsPanel.js';
import DeleteBindingDialog from '../components/spellbook/DeleteBindingDialog.js';
import LockedSpells from '../components/spellbook/LockedSpells.js';
import SpellbookRibbon from '../components/spellbook/SpellbookRibbon.js';
import SpellbookSidebar from '../components/spellbook/SpellbookSidebar.js';
import UnlockedSpells from '../components/spellbook/UnlockedSpells.js';
import SidebarLayout from '../components/ui/SidebarLayout.js';
import useSizeClass from '../hooks/useSizeClass.js';

const SpellbookScreen = () => {
  const { isWide } = useSizeClass();
  // The panel remounts when rotation changes the layout, so the dialogs are rendered outside it.
  const [bindingToEdit, setBindingToEdit] = useState(null);
  const [bindingToDelete, setBindingToDelete] = useState(null);
  const boundWordsPanel = <BoundWordsPanel onEdit={setBindingToEdit} onDelete={setBindingToDelete} />;
  return (
    <>
      <SidebarLayout
        overline="Thirteen incantations"
        title="Spellbook"
        description="Write one word alone on its line, then seal the page."
        sidebar={<SpellbookSidebar>{isWide && boundWordsPanel}</SpellbookSidebar>}
        testID="spellbook"
      >
        <UnlockedSpells />
        {!isWide && boundWordsPanel}
        <LockedSpells />
      </SidebarLayout>
      <SpellbookRibbon />
      {bindingToEdit && <BindingDialog binding={bindingToEdit} onClose={() => setBindingToEdit(null)} />}
      {bindingToDelete && <DeleteBindingDialog binding={bindingToDelete} onClose={() => setBindingToDelete(null)} />}
    </>
  );
};

export default SpellbookScreen;
