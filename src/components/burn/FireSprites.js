import ashFlake0 from '../../assets/burn/ashFlake0.png';
import ashFlake1 from '../../assets/burn/ashFlake1.png';
import ashFlake2 from '../../assets/burn/ashFlake2.png';
import ashFlake3 from '../../assets/burn/ashFlake3.png';
import sparkImage from '../../assets/burn/spark.png';
import Flame from './Flame.js';
import Particle from './Particle.js';

const ASH_IMAGES = [ashFlake0, ashFlake1, ashFlake2, ashFlake3];

const FrontFlames = ({ front, progress }) => front.flames.map((flame) => (
  <Flame key={flame.anchorIndex} front={front} flame={flame} progress={progress} />
));

/** The flames of a burn plan, with sparks from its top front and ash from its lowest. They overflow the sheet. */
const FireSprites = ({ plan: { geometry, fronts, ashFlakes, sparks }, progress }) => (
  <>
    {ashFlakes.map((flake, index) => (
      <Particle
        key={index}
        geometry={fronts.at(-1).geometry}
        particle={flake}
        image={ASH_IMAGES[index % ASH_IMAGES.length]}
        progress={progress}
      />
    ))}
    {fronts.map((front, index) => <FrontFlames key={index} front={front} progress={progress} />).reverse()}
    {sparks.map((spark, index) => (
      <Particle key={index} geometry={geometry} particle={spark} image={sparkImage} progress={progress} />
    ))}
  </>
);

export default FireSprites;
