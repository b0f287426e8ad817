import { useNavigation } from '@react-navigation/native';
import { COMPOSITED_LAYER } from '../../styles/compositedLayer.js';
import ClaspArt from './art/ClaspArt.js';
import HookArt from './art/HookArt.js';
import RibbonArt from './art/RibbonArt.js';
import DeskControl from './DeskControl.js';
import HoverSway from './HoverSway.js';

const CONTROLS = [
  { id: 'ribbon', route: 'Spellbook', label: 'Spellbook', Art: RibbonArt, degrees: 3.5, transformOrigin: '50% 0%' },
  { id: 'hook', route: 'Chapters', label: 'Memory chapters', Art: HookArt, degrees: 5, transformOrigin: '73% 41%' },
  { id: 'clasp', route: 'Archive', label: 'Archive', Art: ClaspArt, degrees: 3, transformOrigin: '92% 46%' },
];

const getPositions = ({ height, claspEdge, objectScale, isWide }) => {
  const hookTop = height * 0.266;
  return {
    ribbon: { top: -4, [claspEdge]: (isWide ? 102 : 46) * objectScale },
    hook: { top: hookTop, [claspEdge]: 0 },
    clasp: { top: hookTop + 201 * objectScale, [claspEdge]: 0 },
  };
};

/** The ribbon, hook and clasp. */
const EdgeControls = ({ layout }) => {
  const navigation = useNavigation();
  const positions = getPositions(layout);
  return CONTROLS.map(({ id, route, label, Art, degrees, transformOrigin }) => (
    <DeskControl
      key={id}
      aria-label={label}
      onPress={() => navigation.navigate(route)}
      style={[COMPOSITED_LAYER, positions[id]]}
      testID={id}
    >
      <HoverSway degrees={degrees} transformOrigin={transformOrigin} isMirrored={layout.isLeftHanded}>
        <Art scale={layout.objectScale} />
      </HoverSway>
    </DeskControl>
  ));
};

export default EdgeControls;
