export const COMMIT_DISTANCE = 110;
const FLICK_VELOCITY = 800;
const MIN_FLICK_DISTANCE = 24;

/** Returns 'trash', 'keep' or null for a released drag. Left is Trash in every layout direction. */
export function getSwipeDecision({translationX, velocityX}) {
  'worklet';
  const distance = Math.abs(translationX);
  const outwardVelocity = velocityX * Math.sign(translationX);
  const isCommitted =
    outwardVelocity >= FLICK_VELOCITY
      ? distance >= MIN_FLICK_DISTANCE
      : distance >= COMMIT_DISTANCE && outwardVelocity > -FLICK_VELOCITY;
  if (!isCommitted) {
    return null;
  }
  return translationX < 0 ? 'trash' : 'keep';
}
