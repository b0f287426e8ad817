import ArchiveActions from '../components/archive/ArchiveActions.js';
import SidebarLayout from '../components/ui/SidebarLayout.js';

const ArchiveScreen = () => (
  <SidebarLayout overline="Behind the clasp" title="Archive" sidebar={<ArchiveActions />} testID="archive" />
);

export default ArchiveScreen;
