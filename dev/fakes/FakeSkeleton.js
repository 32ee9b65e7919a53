import {Children, Fragment} from 'react';
import {View} from 'react-native';

// Like react-native-skeleton-placeholder, this reads each element's `style` and
// `children` without rendering it, so a custom component draws nothing.
function renderShapes(elements, backgroundColor) {
  return Children.toArray(elements).map(({key, type, props}) => {
    const shapes = renderShapes(props.children, backgroundColor);
    if (type === Fragment) {
      return <Fragment key={key}>{shapes}</Fragment>;
    }
    return (
      <View
        key={key}
        style={[shapes.length === 0 && {backgroundColor}, props.style]}>
        {shapes}
      </View>
    );
  });
}

export default function FakeSkeleton({backgroundColor, children}) {
  return <View>{renderShapes(children, backgroundColor)}</View>;
}
