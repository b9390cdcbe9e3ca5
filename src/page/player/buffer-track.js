import Svg, { Circle, Rect } from 'react-native-svg'
import { colors, MIN_TOUCH_SIZE } from '../../comp/theme.js'

export const THUMB_RADIUS = 9
const TRACK_HEIGHT = 4
const CENTER_Y = MIN_TOUCH_SIZE / 2

/** Draws the bar. Positions are fractions of its length. */
export function BufferTrack({ width, playheadFraction, gapFractions }) {
    const trackWidth = Math.max(0, width - 2 * THUMB_RADIUS)
    const getX = (fraction) => THUMB_RADIUS + fraction * trackWidth
    const trackProps = { x: THUMB_RADIUS, y: CENTER_Y - TRACK_HEIGHT / 2, height: TRACK_HEIGHT }

    return (
        <Svg width={width} height={MIN_TOUCH_SIZE}>
            <Rect {...trackProps} width={trackWidth} fill={colors.secondaryText} />
            <Rect {...trackProps} width={playheadFraction * trackWidth} fill={colors.accent} />
            {gapFractions.map((fraction, index) => (
                <Rect
                    key={index}
                    testID="gap-marker"
                    x={getX(fraction) - 3}
                    y={CENTER_Y - 9}
                    width={6}
                    height={18}
                    fill={colors.error}
                    stroke={colors.background}
                    strokeWidth={2}
                />
            ))}
            <Circle cx={getX(playheadFraction)} cy={CENTER_Y} r={THUMB_RADIUS} fill={colors.accent} />
        </Svg>
    )
}
