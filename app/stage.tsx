/** Only an address: the stage itself is drawn above the routes. */
export default function StageRoute() {
  return null;
}
