let tapCount = 0;

/** Runs in the page. */
function presentTagCopy({snapshot, tapOptions, writeBindingName}) {
  const {createFakePmu, fakes} = window.simulator;
  const {pmuState, messageBytes, ...properties} = snapshot;
  const pmu = pmuState && createFakePmu(pmuState);

  const tag = {
    ...properties,
    readMessage: () => (pmu ? pmu.readMessage() : messageBytes),
    writeMessage(bytes) {
      pmu?.writeMessage(bytes);
      window[writeBindingName](bytes);
    },
  };
  fakes.nfc.presentTag(tag, tapOptions);
}

/**
 * Taps `tag`, a fake in the test's process, on the phone in `page`. The page
 * gets a copy and reports each write back, so that the test and other phones
 * see the result.
 */
export async function presentTag(page, tag, tapOptions) {
  tapCount += 1;
  const writeBindingName = `reportTagWrite${tapCount}`;
  await page.exposeFunction(writeBindingName, tag.writeMessage);

  const snapshot = {
    id: tag.id,
    isNdef: tag.isNdef,
    isWritable: tag.isWritable,
    capacityBytes: tag.capacityBytes,
    messageBytes: tag.readMessage(),
    pmuState: tag.toJSON?.(),
  };
  await page.evaluate(presentTagCopy, {snapshot, tapOptions, writeBindingName});
}
