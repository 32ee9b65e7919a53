import {fireEvent, render, screen} from '@testing-library/react-native';
import {View} from 'react-native';
import LinearGradient from 'react-native-linear-gradient';

import ShimmerSkeleton from '../../src/services/ShimmerSkeleton';

const SHAPE_STYLES = [{height: 16, borderRadius: 8}, {width: 120}];

function renderSkeleton() {
  render(
    <ShimmerSkeleton backgroundColor="#ECE8E3" highlightColor="#F6F4F1">
      <View style={SHAPE_STYLES} />
    </ShimmerSkeleton>,
  );
}

test('keeps the size of a shape whose style is an array', () => {
  renderSkeleton();

  const shape = screen.root.findAllByType('View').at(-1);

  expect(shape).toHaveStyle({
    width: 120,
    height: 16,
    borderRadius: 8,
    backgroundColor: '#ECE8E3',
  });
});

test('stretches the shimmer over the shapes', () => {
  renderSkeleton();

  fireEvent(screen.root, 'layout', {
    nativeEvent: {layout: {width: 120, height: 16}},
  });

  expect(screen.UNSAFE_getByType(LinearGradient).props.style).toMatchObject({
    position: 'absolute',
    top: 0,
    bottom: 0,
  });
});
