import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../text/Text';

const SEPARATOR_INSETS = { text: 16, icon: 60 };

interface ListGroupProps {
  header?: string;
  footer?: string;
  /** Where separators start. The default is `icon` below a row that has an `icon` prop. */
  separatorInset?: keyof typeof SEPARATOR_INSETS | number;
  children: ReactNode;
}

function getSeparatorInset(row: ReactNode, inset: ListGroupProps['separatorInset']): number {
  if (typeof inset === 'number') return inset;
  const hasIcon = isValidElement<{ icon?: string }>(row) && row.props.icon !== undefined;
  return SEPARATOR_INSETS[inset ?? (hasIcon ? 'icon' : 'text')];
}

/** A card of rows, with a separator between its direct children. */
export function ListGroup({
  header,
  footer,
  separatorInset,
  children,
}: ListGroupProps): ReactElement {
  const rows = Children.toArray(children);
  return (
    <View>
      {!!header && (
        <Text
          role="heading"
          variant="footnote"
          weight="semibold"
          tone="secondary"
          className="px-4 pb-1.5"
        >
          {header}
        </Text>
      )}
      <View className="overflow-hidden rounded-card bg-card">
        {rows.map((row, index) => (
          <View key={isValidElement(row) ? row.key : index}>
            {row}
            {index < rows.length - 1 && (
              <View
                className="h-px bg-separator"
                style={{ marginLeft: getSeparatorInset(row, separatorInset) }}
              />
            )}
          </View>
        ))}
      </View>
      {!!footer && (
        <Text variant="footnote" tone="secondary" className="px-4 pt-1.5">
          {footer}
        </Text>
      )}
    </View>
  );
}
