import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { ViewGlyph } from '../../components/guides/ViewGlyph';
import { ListRow } from '../../components/lists/ListRow';
import type { Series } from '../../models/series';

interface SeriesRowProps extends Pick<
  ComponentProps<typeof ListRow>,
  'accessory' | 'isChecked' | 'onPress'
> {
  series: Series;
}

export function SeriesRow({ series, ...rowProps }: SeriesRowProps): ReactElement {
  // The face series share their first views, so a later view tells them apart.
  const distinctViewName = series.viewNames[5] ?? series.viewNames[0] ?? null;
  return (
    <ListRow
      title={series.name}
      subtitle={series.viewNames.join(' · ')}
      leading={
        <View className="h-11 w-11 items-center justify-center rounded-thumbnail bg-fill">
          <ViewGlyph viewName={distinctViewName} size={38} />
        </View>
      }
      {...rowProps}
    />
  );
}
