/** Taps the first visible control with role and accessible name. */
export const tapControl = (page, name, role = 'button') =>
  page.getByRole(role, {name}).filter({visible: true}).first().tap();

export const openTab = (page, name) => tapControl(page, name, 'tab');

const findText = (page, text) =>
  page.getByText(text).filter({visible: true}).first();

export const waitForText = (page, text) => findText(page, text).waitFor();

export const scrollToText = (page, text) =>
  findText(page, text).evaluate(element => element.scrollIntoView());

/** Calls a method of a fake, such as callFake(page, 'network', 'setOnline', false). */
export const callFake = (page, fakeName, methodName, ...args) =>
  page.evaluate(
    call =>
      globalThis.devControls[call.fakeName][call.methodName](...call.args),
    {fakeName, methodName, args},
  );

/** Drags the row containing text left by distance, and lifts the finger if isReleased. */
export async function dragRowLeft(page, text, {distance, isReleased}) {
  const {y} = await findText(page, text).boundingBox();
  const startX = page.viewportSize().width - 40;
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', {type, touchPoints});

  await dispatchTouch('touchStart', [{x: startX, y}]);
  for (let offset = 10; offset <= distance; offset += 10) {
    await dispatchTouch('touchMove', [{x: startX - offset, y}]);
  }
  if (isReleased) {
    await dispatchTouch('touchEnd', []);
  }
}
