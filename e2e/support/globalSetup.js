import {startStaticPreview} from '../../dev/preview/staticPreview.mjs';
import {buildServer} from '../../dev/server/serverBinary.mjs';

/** Builds the server and the app once for the run; returns the teardown. */
export default async function setUpRun() {
  const [preview] = await Promise.all([
    startStaticPreview('development'),
    buildServer(),
  ]);
  process.env.E2E_PREVIEW_URL = preview.url;
  return preview.stop;
}
