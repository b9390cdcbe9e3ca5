// SVG artwork for the simulator's clips, on a 1280 x 720 canvas. The top 290 units of an MPEG-2 scene stay empty,
// because the simulator draws the channel name and the clock there. Sprite positions are ffmpeg overlay expressions.

import { createRange } from '../src/common/collection.js'

const LOOP_PHASE = '(t/32.032)'

function drawBuilding(index) {
    const x = 20 + index * 105
    const top = 430 + ((index * 73) % 130)
    const windows = createRange(8)
        .filter((windowIndex) => (windowIndex * 7 + index * 3) % 5 < 3)
        .map((windowIndex) => `M${x + 20 + (windowIndex % 2) * 36} ${top + 22 + (windowIndex >> 1) * 36}h18v18h-18z`)
    return `<path fill="${index % 2 ? '#0f1f36' : '#142945'}" d="M${x} ${top}h95V720h-95z"/>
        <path fill="#f4c95d" d="${windows.join('')}"/>`
}

function drawPine(index) {
    return `<path fill="#2d1e2f" d="M${60 + index * 165} ${560 + (index % 3) * 22}l44 140h-88z"/>`
}

function drawStar(index) {
    return `<circle fill="#e8e0ff" cx="${180 + ((index * 397) % 920)}" cy="${310 + ((index ** 2 * 53) % 260)}" r="4"/>`
}

function drawPitchStripe(index) {
    return `<path fill="${index % 2 ? '#3c9150' : '#358548'}" d="M${80 + index * 112} 180h112v500h-112z"/>`
}

export const SCENES = {
    city: {
        background: `<circle fill="#f1e9d2" cx="1090" cy="372" r="52"/>${createRange(12).map(drawBuilding).join('')}`,
        sprite: `<ellipse fill="#e76f51" cx="86" cy="50" rx="66" ry="26"/>
            <path fill="#f1e9d2" d="M4 26l30 24-30 24zM72 74h32v12H72z"/>`,
        spritePosition: `x='(W+w)*${LOOP_PHASE}-w':y='H*0.41'`,
    },
    mountains: {
        background: `<circle fill="#ffd5a0" cx="880" cy="440" r="96"/>
            <path fill="#8c3b3b" d="M0 600l260-250 220 200 180-150 300 220 170-130 150 120v110H0z"/>
            <path fill="#fbe8d3" d="M260 350l66 60-42-8-24 26-26-24-34 4z"/>
            <path fill="#562c3a" d="M0 660l420-120 420 130 440-80v130H0z"/>${createRange(8).map(drawPine).join('')}`,
        sprite: '<circle fill="#fbe8d3" cx="80" cy="38" r="34"/><path fill="#2d1e2f" d="M70 80h20v16H70z"/>',
        spritePosition: `x='(W+w)*${LOOP_PHASE}-w':y='H*(0.46+0.03*sin(6*PI*${LOOP_PHASE}))'`,
    },
    harbour: {
        background: `<path fill="#14507a" d="M0 520h1280v200H0z"/><path fill="#33413f" d="M900 540l90-70h200l90 40v30z"/>
            <path fill="#f7f3e8" d="M1062 350h46l14 124h-74z"/><path fill="#d1495b" d="M1056 398h58l4 32h-66zM1056 350l29-34 29 34z"/>
            <rect fill="#d9eef7" x="150" y="350" width="230" height="44" rx="22"/>
            <rect fill="#d9eef7" x="520" y="400" width="160" height="32" rx="16"/>`,
        sprite: '<path fill="#f7f3e8" d="M76 2v72H26zM84 14l46 60H84z"/><path fill="#d1495b" d="M14 78h132l-22 20H36z"/>',
        spritePosition: `x='(W+w)*${LOOP_PHASE}-w':y='H*(0.74+0.01*sin(24*PI*${LOOP_PHASE}))'`,
    },
    space: {
        background: `${createRange(22).map(drawStar).join('')}<circle fill="#e9a03b" cx="930" cy="420" r="62"/>
            <ellipse fill="none" stroke="#f6d8a8" stroke-width="9" cx="930" cy="420" rx="112" ry="20"/>
            <ellipse fill="#6d5a9c" cx="640" cy="830" rx="760" ry="230"/><ellipse fill="#57467f" cx="430" cy="670" rx="70" ry="20"/>`,
        sprite: '<circle fill="#9be3de" cx="80" cy="44" r="28"/><ellipse fill="#d8d4e6" cx="80" cy="60" rx="72" ry="18"/>',
        spritePosition: `x='(W-w)*(0.5+0.42*sin(4*PI*${LOOP_PHASE}))':y='H*(0.56+0.1*sin(6*PI*${LOOP_PHASE}))'`,
    },
    stadium: {
        background: `${createRange(10).map(drawPitchStripe).join('')}
            <g fill="none" stroke="#eaf5ea" stroke-width="5"><circle cx="640" cy="430" r="80"/>
            <path d="M80 180h1120v500H80zM640 180v500M80 300h150v260H80M1200 300h-150v260h150"/></g>`,
        sprite: '<circle fill="#ffffff" cx="80" cy="50" r="18"/>',
        spritePosition: `x='(W-w)*(0.5+0.42*sin(6*PI*${LOOP_PHASE}))':y='H*(0.53+0.25*sin(10*PI*${LOOP_PHASE}))'`,
    },
}
