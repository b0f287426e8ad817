/** Returns the path data of a four-pointed star. */
export const getSparklePath = (x, y, radius) => {
  const inset = 0.12 * radius;
  return `M${x} ${y - radius}Q${x + inset} ${y - inset} ${x + radius} ${y}Q${x + inset} ${y + inset} ${x} ${y + radius}`
    + `Q${x - inset} ${y + inset} ${x - radius} ${y}Q${x - inset} ${y - inset} ${x} ${y - radius}Z`;
};

/** Returns the path data of the moon's lit area. `phase` runs from 0 (new) through 0.5 (full) to 1. */
export const getMoonPath = (x, y, radius, phase) => {
  const isWaxing = phase < 0.5;
  const terminatorRadius = radius * Math.cos(2 * Math.PI * phase);
  const isCrescent = terminatorRadius > 0;
  return `M${x} ${y - radius}A${radius} ${radius} 0 0 ${isWaxing ? 1 : 0} ${x} ${y + radius}`
    + `A${Math.abs(terminatorRadius).toFixed(2)} ${radius} 0 0 ${isCrescent === isWaxing ? 0 : 1} ${x} ${y - radius}Z`;
};
