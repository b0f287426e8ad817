import Sprite from './Sprite.js';

/** One Sprite for each of `motions`, cycling through `images`. */
const SpriteGroup = ({ images, clock, motions, getPose }) => motions.map((motion, index) => (
  <Sprite key={index} image={images[index % images.length]} clock={clock} motion={motion} getPose={getPose} />
));

export default SpriteGroup;
