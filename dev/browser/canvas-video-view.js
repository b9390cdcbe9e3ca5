import { useEffect, useImperativeHandle, useLayoutEffect, useRef } from 'react'
import { subscribeKey } from 'valtio/vanilla/utils'
import { DecodeRun } from './decode-run.js'
import { phoneState } from './simulated-phone.js'

const CANVAS_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' }

/** A seek replaces the run, because FFmpeg cannot seek a pipe. */
class CanvasPlayer {
    constructor(canvas, getProps) {
        Object.assign(this, { canvas, getProps, run: null, isReady: false })
        this.seek(0)
    }

    seek(fraction) {
        this.run?.stop()
        this.run = new DecodeRun({ canvas: this.canvas, fraction, getProps: this.getProps, onOpen: () => this.handleOpen() })
    }

    handleOpen() {
        if (this.isReady) return
        this.isReady = true
        this.getProps().onReady()
    }
}

/** The video view contract (docs/architecture.md) on FFmpeg in WebAssembly. It draws no subtitles. */
export function CanvasVideoView({ ref, ...props }) {
    const canvasRef = useRef(null)
    const playerRef = useRef(null)
    const propsRef = useRef(props)
    useLayoutEffect(() => {
        propsRef.current = props
    })

    useEffect(() => {
        const player = new CanvasPlayer(canvasRef.current, () => propsRef.current)
        playerRef.current = player
        return () => player.run.stop()
    }, [])
    useEffect(() => subscribeKey(phoneState, 'incomingCallCount', () => propsRef.current.onInterrupted()), [])
    useImperativeHandle(ref, () => ({ seek: (fraction) => playerRef.current.seek(fraction) }), [])

    return <canvas ref={canvasRef} style={CANVAS_STYLE} />
}
