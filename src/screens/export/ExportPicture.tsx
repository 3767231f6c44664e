import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { AnnotatedPhoto } from '../../components/annotation/AnnotatedPhoto';
import { AppMark } from '../../components/brand/AppMark';
import { ComparisonPicture } from '../../components/comparison/ComparisonPicture';
import {
  getPictureSize,
  WATERMARK_WIDTH_RATIO,
  type ExportContent,
  type ExportDrawing,
  type ExportHeader,
} from '../../models/export';
import { fitSize, getDisplayedSize, type Size } from '../../models/geometry';
import { ExportText } from './ExportText';

/** The distance of text and watermark from the edges, as a fraction of the width. */
const MARGIN_RATIO = 0.02;
const WATERMARK_OPACITY = 0.6;

interface LoadHandlers {
  /** Called when every photo is drawn. */
  onDisplay?: () => void;
  onError?: () => void;
}

function HeaderBand({ header, width }: { header: ExportHeader; width: number }): ReactElement {
  const { clinicName, location, patient } = header;
  const margin = MARGIN_RATIO * width;
  return (
    <View
      className="flex-row items-center justify-between"
      style={{ gap: margin, paddingHorizontal: margin, paddingVertical: 0.75 * margin }}
    >
      <View className="flex-1">
        <ExportText variant="title" drawingWidth={width}>
          {clinicName}
        </ExportText>
        <ExportText variant={clinicName ? 'detail' : 'title'} drawingWidth={width}>
          {location}
        </ExportText>
      </View>
      {patient && (
        <View className="flex-1">
          <ExportText variant="title" drawingWidth={width} isTrailing>
            {patient.name}
          </ExportText>
          <ExportText variant="detail" drawingWidth={width} isTrailing>
            {patient.identifiers}
          </ExportText>
        </View>
      )}
    </View>
  );
}

function ContentPicture({
  content,
  size,
  ...loadHandlers
}: LoadHandlers & { content: ExportContent; size: Size }): ReactElement {
  if (content.kind === 'comparison') {
    return (
      <ComparisonPicture
        view={content.view}
        photos={content.photos}
        size={size}
        {...loadHandlers}
      />
    );
  }
  const { photo, showsAnnotations } = content;
  return (
    <AnnotatedPhoto
      item={photo}
      annotation={photo.annotation}
      size={fitSize(getDisplayedSize(photo), size)}
      showsAnnotations={showsAnnotations}
      {...loadHandlers}
    />
  );
}

interface TextBadgeProps {
  margin: number;
  position: ViewStyle;
  children: ReactNode;
}

function TextBadge({ margin, position, children }: TextBadgeProps): ReactElement {
  return (
    <View
      className="absolute bg-white"
      style={{
        ...position,
        margin,
        borderRadius: 0.5 * margin,
        paddingHorizontal: 0.6 * margin,
        paddingVertical: 0.35 * margin,
      }}
    >
      {children}
    </View>
  );
}

/** Draws an export at any width, in the same proportions: small as the preview, large for the file. */
export function ExportPicture({
  drawing,
  width,
  ...loadHandlers
}: LoadHandlers & { drawing: ExportDrawing; width: number }): ReactElement {
  const { content, header, captions, scaleNote, hasWatermark } = drawing;
  const size = getPictureSize(content, width);
  const margin = MARGIN_RATIO * width;
  const isStacked =
    content.kind === 'comparison' && content.view.mode === 'side' && content.view.isStacked;
  const positionOfB = isStacked ? { top: size.height / 2, left: 0 } : { top: 0, right: 0 };

  return (
    <View testID="export-picture" className="bg-white" style={{ width }}>
      {header && <HeaderBand header={header} width={width} />}
      <View className="items-center justify-center overflow-hidden" style={size}>
        <ContentPicture content={content} size={size} {...loadHandlers} />
        {captions.map(({ side, title, detail }) => {
          const textProps = { drawingWidth: width, isTrailing: side === 'b' && !isStacked };
          return (
            <TextBadge
              key={side}
              margin={margin}
              position={side === 'a' ? { top: 0, left: 0 } : positionOfB}
            >
              <ExportText variant="title" {...textProps}>
                {title}
              </ExportText>
              <ExportText variant="detail" {...textProps}>
                {detail}
              </ExportText>
            </TextBadge>
          );
        })}
        {scaleNote && (
          <TextBadge margin={margin} position={{ bottom: 0, left: 0 }}>
            <ExportText variant="note" drawingWidth={width}>
              {scaleNote}
            </ExportText>
          </TextBadge>
        )}
        {hasWatermark && (
          <View
            testID="watermark"
            needsOffscreenAlphaCompositing
            className="absolute"
            style={{ right: margin, bottom: margin, opacity: WATERMARK_OPACITY }}
          >
            <AppMark size={WATERMARK_WIDTH_RATIO * width} />
          </View>
        )}
      </View>
    </View>
  );
}
