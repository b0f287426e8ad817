import { G, Path } from 'react-native-svg';

/** A line cut into brass: a dark groove with a highlight below it. */
const Engraving = ({ path, transform }) => (
  <G transform={transform} fill="none" strokeWidth={0.9} strokeLinecap="round">
    <Path d={path} transform="translate(0.5 0.7)" stroke="#fff1c0" strokeOpacity={0.7} />
    <Path d={path} stroke="#54340c" strokeOpacity={0.85} />
  </G>
);

export default Engraving;
