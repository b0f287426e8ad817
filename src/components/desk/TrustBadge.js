import { MAX_TRUST_LEVEL } from '../../constants/limits.js';
import useTrustLevel from '../../hooks/useTrustLevel.js';
import TrustGlyphArt from './art/TrustGlyphArt.js';
import StatusBadge from './StatusBadge.js';

const TrustBadge = ({ layout }) => {
  const level = useTrustLevel();
  return (
    <StatusBadge title="Trust" value={`${level} of ${MAX_TRUST_LEVEL}`} isMirrored={layout.isLeftHanded}>
      <TrustGlyphArt level={level} scale={layout.objectScale} />
    </StatusBadge>
  );
};

export default TrustBadge;
