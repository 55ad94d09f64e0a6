import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {BarChart} from 'react-native-gifted-charts';
import Svg, {Path} from 'react-native-svg';
import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/Touchable';
import {useLayoutWidth} from '../../components/useLayoutWidth';
import {formatInteger} from '../../domain/format';
import {radius, spacing} from '../../theme/tokens';
import {useColors} from '../../theme/useColors';

const PLOT_HEIGHT = 104;
const LABEL_HEIGHT = 24;
const LABEL_WIDTH = 44;
const MIN_BAR_HEIGHT = 3;
const BAR_WIDTH_RATIO = 0.72;
const GOAL_LINE = {thickness: 1.5, dashWidth: 4, dashGap: 3};
const LEGEND_LINE_WIDTH = 18;

interface Bar {
  steps: number;
  isHighlighted: boolean;
  label?: string;
  /** Only for bars that are wide enough to tap. */
  action?: {label: string; onPress: () => void};
}

interface Props {
  caption: string;
  bars: Bar[];
  /** Draws the goal line. */
  goalSteps?: number;
}

export function StepsChart({caption, bars, goalSteps}: Props): ReactElement {
  const {width, onLayout} = useLayoutWidth();
  return (
    <View>
      <View style={styles.captions}>
        <AppText variant="label" color="textSecondary">
          {caption}
        </AppText>
        {goalSteps !== undefined && <GoalLegend goalSteps={goalSteps} />}
      </View>
      <View onLayout={onLayout} style={styles.chart}>
        {width > 0 && <Plot bars={bars} goalSteps={goalSteps} width={width} />}
        {bars.map((bar, index) => (
          <Column key={index} {...bar} />
        ))}
      </View>
    </View>
  );
}

function GoalLegend({goalSteps}: {goalSteps: number}): ReactElement {
  const colors = useColors();
  const {thickness, dashWidth, dashGap} = GOAL_LINE;
  return (
    <View style={styles.legend}>
      <Svg width={LEGEND_LINE_WIDTH} height={thickness}>
        <Path
          d={`M0 ${thickness / 2}H${LEGEND_LINE_WIDTH}`}
          stroke={colors.minutes}
          strokeWidth={thickness}
          strokeDasharray={[dashWidth, dashGap]}
        />
      </Svg>
      <AppText variant="label" color="textSecondary">
        Goal {formatInteger(goalSteps)}
      </AppText>
    </View>
  );
}

function Plot({
  bars,
  goalSteps,
  width,
}: Omit<Props, 'caption'> & {width: number}): ReactElement {
  const colors = useColors();
  const maxSteps = Math.max(
    1,
    (goalSteps ?? 0) * 1.1,
    ...bars.map(bar => bar.steps),
  );
  const barWidth = (width / bars.length) * BAR_WIDTH_RATIO;
  const gap = width / bars.length - barWidth;
  const cornerRadius = Math.min(radius.sm, barWidth / 2);
  const data = bars.map(({steps, isHighlighted}) => {
    const color = isHighlighted ? colors.primary : colors.calendarLevel2;
    return {
      value: Math.max(steps, (maxSteps * MIN_BAR_HEIGHT) / PLOT_HEIGHT),
      frontColor: steps > 0 ? color : colors.divider,
    };
  });
  // `initialSpacing` applies twice in the library's layout, so the view is inset.
  return (
    <View aria-hidden style={[styles.plot, {left: gap / 2}]}>
      <BarChart
        data={data}
        width={width}
        height={PLOT_HEIGHT}
        maxValue={maxSteps}
        barWidth={barWidth}
        spacing={gap}
        initialSpacing={0}
        endSpacing={0}
        barBorderTopLeftRadius={cornerRadius}
        barBorderTopRightRadius={cornerRadius}
        hideRules
        hideYAxisText
        yAxisLabelWidth={0}
        yAxisThickness={0}
        yAxisExtraHeight={0}
        xAxisThickness={0}
        disableScroll
        disablePress
        showReferenceLine1={goalSteps !== undefined}
        referenceLine1Position={goalSteps}
        referenceLine1Config={{
          ...GOAL_LINE,
          color: colors.minutes,
          width: width - gap,
        }}
      />
    </View>
  );
}

/** The label and the touch target over one bar. */
function Column({label, action}: Bar): ReactElement {
  const content = label ? (
    <AppText
      aria-hidden
      isCentered
      variant="caption"
      color="textSecondary"
      maxFontSizeMultiplier={1.2}
      style={styles.label}>
      {label}
    </AppText>
  ) : null;
  return action ? (
    <Touchable
      aria-label={action.label}
      onPress={action.onPress}
      style={styles.column}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.column}>{content}</View>
  );
}

const styles = StyleSheet.create({
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  legend: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  chart: {
    flexDirection: 'row',
    height: PLOT_HEIGHT + LABEL_HEIGHT,
    marginTop: spacing.lg,
  },
  plot: {...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none'},
  column: {flex: 1},
  label: {
    position: 'absolute',
    bottom: 0,
    left: '50%',
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
  },
});
