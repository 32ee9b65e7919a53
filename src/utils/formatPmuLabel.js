/** Returns "PMU-7F21A9 · P200", or only `serial` if `model` is unknown. */
export default function formatPmuLabel(serial, model) {
  return model ? `${serial} · ${model}` : serial;
}
