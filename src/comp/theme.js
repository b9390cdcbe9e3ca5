export const colors = {
    background: '#000000',
    surface: '#171717',
    panel: '#323232',
    outline: '#3f3f3f',
    text: '#ebebeb',
    secondaryText: '#adadad',
    accent: '#db9e2c',
    pressedAccent: '#88621b',
    textOnAccent: '#161616',
    focus: '#778bff',
    error: '#ff8f80',
    success: '#6fcf8a',
    scrim: 'rgba(0, 0, 0, 0.6)',
    captionText: '#ffffff',
    captionBackground: 'rgba(0, 0, 0, 0.72)',
    captionPreviewBackground: '#3d6485',
    highContrastCaptionText: '#ffff00',
}

export const fonts = { regular: 'IBMPlexSans-Regular', semibold: 'IBMPlexSans-SemiBold' }

export const textStyles = {
    title: { fontFamily: fonts.semibold, fontSize: 24, lineHeight: 30 },
    heading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24 },
    strong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
    body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
    detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
    label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 19 },
    small: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
}

export const spacing = { tiny: 4, small: 8, medium: 12, large: 16, section: 28 }

export const CORNER_RADIUS = 6
export const MIN_TOUCH_SIZE = 48
export const MAX_CONTENT_WIDTH = 760
export const MAX_FONT_SCALE = 2
// The player's controls must leave room for the picture.
export const MAX_CONTROL_FONT_SCALE = 1.4
export const DISABLED_OPACITY = 0.5
