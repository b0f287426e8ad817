// Both functions take results of parseFact.

// "york" and "york england" are the same value.
const isSameValue = (first, second) => `${first} `.startsWith(`${second} `) || `${second} `.startsWith(`${first} `);

export const isDuplicate = (first, second) => first.key === second.key && first.isNegated === second.isNegated;

/** Returns true only when the two facts cannot both hold. */
export const isContradiction = (first, second) => {
  if (first.key === second.key) {
    return first.isNegated !== second.isNegated;
  }
  if (!first.claim || first.claim.attribute !== second.claim?.attribute) {
    return false;
  }
  if (isSameValue(first.claim.value, second.claim.value)) {
    return first.isNegated !== second.isNegated;
  }
  return !first.isNegated && !second.isNegated;
};
