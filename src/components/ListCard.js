import {Children, Fragment} from 'react';
import {Divider} from 'react-native-paper';

import Card from './Card';

/** A card that draws a divider between its direct children. */
export default function ListCard({children, style}) {
  return (
    <Card padded={false} style={style}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
