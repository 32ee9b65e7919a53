/**
 * The argument of `createFakePmu` that simulates the PMU of `site`: it holds
 * what the server last confirmed. `pmus` are the company's Pmu records.
 */
export function derivePmuState(site, pmus) {
  const pmu = pmus.find(({serial}) => serial === site.pmuSerial);
  return {
    serial: site.pmuSerial,
    deviceVersion: site.confirmedConfiguration?.deviceVersion ?? 0,
    settings: site.confirmedConfiguration?.settings ?? null,
    // A PMU that was never read keeps the simulator's defaults.
    ...(pmu.model && {
      model: pmu.model,
      firmware: pmu.firmware,
      status: pmu.lastStatus,
    }),
  };
}
