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

/** The ash, flames and sparks of a burn plan. They overflow the sheet's bounds. */
const FireSprites = ({ plan, progress }) => {
  const particleProps = { geometry: plan.geometry, progress };
  return (
    <>
      {plan.ashFlakes.map((flake, index) => (
        <Particle key={index} particle={flake} image={ASH_IMAGES[index % ASH_IMAGES.length]} {...particleProps} />
      ))}
      {plan.fronts.map((front, index) => <FrontFlames key={index} front={front} progress={progress} />).reverse()}
      {plan.sparks.map((spark, index) => (
        <Particle key={index} particle={spark} image={sparkImage} {...particleProps} />
      ))}
    </>
  );
};

export default FireSprites;
