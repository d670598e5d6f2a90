import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { fonts } from '../../config/theme';
import type { MathBox } from './layout/boxes';
import { isSymbolRun, type TextRun } from './layout/textRuns';

/** Returns the children of a `Text` whose own font is `parentFontFamily`. */
export function renderRuns(
  runs: TextRun[],
  parentFontFamily: string,
): ReactNode {
  return runs.map(({ text, fontFamily }, index) =>
    fontFamily === parentFontFamily ? (
      text
    ) : (
      <Text key={index} allowFontScaling={false} style={{ fontFamily }}>
        {text}
      </Text>
    ),
  );
}

/** Returns the native elements of `box`. A component for each box would double the cost of mounting. */
export function renderBox(
  box: MathBox,
  color: string,
  key?: number,
): ReactElement {
  switch (box.type) {
    case 'text': {
      const { runs, fontSize, lineHeight } = box;
      // The outer font sets the baseline, so it is never the symbol font.
      const fontFamily =
        runs.find(run => !isSymbolRun(run))?.fontFamily ?? fonts.body;
      return (
        <Text
          key={key}
          allowFontScaling={false}
          style={[box.style, { color, fontFamily, fontSize, lineHeight }]}
        >
          {renderRuns(runs, fontFamily)}
        </Text>
      );
    }
    case 'group':
      return (
        <View key={key} style={box.style}>
          {box.children.map((child, index) => renderBox(child, color, index))}
        </View>
      );
    case 'path':
      return (
        <View key={key} style={box.style}>
          <Svg width="100%" height="100%">
            <Path
              d={box.path}
              fill={box.isFilled ? color : 'none'}
              stroke={color}
              strokeWidth={box.strokeWidth}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        </View>
      );
    case 'strike':
      return (
        <View key={key} style={box.style}>
          {renderBox(box.content, color)}
          <View style={StyleSheet.absoluteFill}>
            <Svg width="100%" height="100%">
              <Line
                x1="0"
                y1="100%"
                x2="100%"
                y2="0"
                stroke={color}
                strokeWidth={box.strokeWidth}
              />
            </Svg>
          </View>
        </View>
      );
  }
}
