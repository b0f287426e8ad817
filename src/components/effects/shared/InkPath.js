import { Path } from 'react-native-svg';
import { joinOutlinePaths } from '../../../ink/strokePaths.js';
import theme from '../../../styles/theme.js';

/** An SVG element that draws `strokes` as StrokeLayer does. */
const InkPath = ({ strokes, color = theme.colors.userInk }) => <Path d={joinOutlinePaths(strokes)} fill={color} />;

export default InkPath;
