import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { ViewGlyph } from '../../components/guides/ViewGlyph';
import { ListRow } from '../../components/lists/ListRow';
import { FACE_VIEWS } from '../../models/builtInSeries';
import type { Series } from '../../models/series';

interface SeriesRowProps extends Pick<
  ComponentProps<typeof ListRow>,
  'accessory' | 'isChecked' | 'onPress'
> {
  series: Series;
}

export function SeriesRow({ series, ...rowProps }: SeriesRowProps): ReactElement {
  // Several series start with the face views, so the first other view tells them apart.
  const distinctViewName =
    series.viewNames.find((name) => !FACE_VIEWS.some((view) => view.name === name)) ??
    series.viewNames[0] ??
    null;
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
