const STAR_PATH = 'M12 3.5l2.6 5.5 6 .8-4.4 4.2 1.1 6-5.3-2.9L6.7 20l1.1-6-4.4-4.2 6-.8z'
const CIRCLE_PATH = 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18z'

// Strokes on a 24 x 24 grid.
export const ICON_PATHS = {
    rooftop: 'M2 14.5L11 7l9 7.5M4.5 12.7V21.5h13v-8.8M17.5 12.2V2.5M13.5 3.5h8M15 7h5M10 14.6l2.6 1.5L10 17.6z',
    television: 'M3 8h18v12H3zM8 3l4 5 4-5',
    grid: 'M3 5h18v14H3zM3 12h18M10 5v7M15 12v7',
    sliders: 'M4 7h16M4 17h16M9 4v6M15 14v6',
    tuner: 'M3 13h18v7H3zM7 16.5h.01M11 16.5h.01M17 13V5M14 4l3 3 3-3',
    server: 'M4 4h16v7H4zM4 13h16v7H4zM8 7.5h.01M8 16.5h.01',
    play: 'M8 5l11 7-11 7z',
    pause: 'M7 5h2.5v14H7zM14.5 5H17v14h-2.5z',
    skipBack: 'M4.5 7A9 9 0 1 1 3 12.5M4 3v4.5h4.5',
    skipAhead: 'M19.5 7A9 9 0 1 0 21 12.5M20 3v4.5h-4.5',
    swap: 'M8 4L4 8l4 4M4 8h14M16 12l4 4-4 4M20 16H6',
    captions: 'M3 5h18v14H3zM7 11.5h3M13 11.5h4M7 15h6M16 15h1',
    audio: 'M4 9.5h3.5L12 5.5v13l-4.5-4H4zM15.5 9a4.5 4.5 0 0 1 0 6M18.5 6.5a8 8 0 0 1 0 11',
    list: 'M8 8l4-4 4 4M4 13h16M4 19h16',
    close: 'M6 6l12 12M18 6L6 18',
    check: 'M5 12.5l4.5 4.5L19 7.5',
    chevron: 'M9.5 6l6 6-6 6',
    plus: 'M12 5v14M5 12h14',
    minus: 'M5 12h14',
    star: STAR_PATH,
    filledStar: STAR_PATH,
    lock: 'M5 11h14v9H5zM8 11V8a4 4 0 0 1 8 0v3',
    info: `${CIRCLE_PATH}M12 11v5.5M12 7.7h.01`,
    warning: 'M12 4l9.5 16h-19zM12 10.5v4M12 17.2h.01',
    search: 'M10.5 4a6.5 6.5 0 1 0 0 13 6.5 6.5 0 0 0 0-13zM15.5 15.5L20 20',
    wifiOff: 'M2.5 9.5a14 14 0 0 1 19 0M6 13a9 9 0 0 1 12 0M9.3 16.3a4 4 0 0 1 5.4 0M12 19.7h.01M4 3.5l16 17',
}

export const FILLED_ICON_NAMES = ['play', 'pause', 'filledStar']
