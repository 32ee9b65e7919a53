import FakeMapView from './FakeMapView';
import FakeSkeleton from './FakeSkeleton';

/** Fakes of the components that need native code. */
export function createFakeViews({isMapConfigured = true} = {}) {
  return {
    map: {isConfigured: isMapConfigured, MapView: FakeMapView},
    Skeleton: FakeSkeleton,
  };
}
