import { createGatewayUrl } from '../../../dev/gateway.js'
import { libvlc, VlcEvent } from './libvlc.js'
import { VlcPlayer } from './vlc-player.js'

/** The video view contract on the system's libVLC, making the calls that expo-libvlc-player makes. */
export class VlcView {
    /** `forcedCachingMs` overrides the app's caching option, as libVLC's Android binding does. */
    constructor(props, { output, gatewayOrigin, forcedCachingMs }) {
        this.props = props
        this.output = output
        this.isReady = false
        const { uri, options } = props.source
        this.player = new VlcPlayer({
            uri: uri.startsWith('file:') ? uri : createGatewayUrl(gatewayOrigin, uri),
            options,
            mediaOptions: [`:file-caching=${forcedCachingMs}`],
            output,
            onEvent: (eventType) => this.handleEvent(eventType),
        })
    }

    seek(fraction) {
        this.player.enqueueCommand((player) => libvlc.setPosition(player, fraction))
    }

    update(props, isCovered) {
        const previousProps = this.props
        this.props = props
        // The log holds only what a viewer would see and hear.
        Object.assign(this.player, { isVisible: !isCovered, isAudible: !props.muted })
        if (props.muted && !previousProps.muted) this.output.flushAudio()
        if (props.paused !== previousProps.paused) {
            this.player.enqueueCommand((player) => libvlc.setPause(player, Number(props.paused)))
        }
        if (props.tracks && JSON.stringify(props.tracks) !== JSON.stringify(previousProps.tracks)) {
            for (const [kind, trackId] of Object.entries(props.tracks)) {
                this.player.enqueueCommand((player) => libvlc.setTrack[kind](player, trackId))
            }
        }
    }

    close() {
        return this.player.close()
    }

    async handleEvent(eventType) {
        if (eventType === VlcEvent.PLAYING && !this.isReady) {
            this.isReady = true
            this.props.onReady()
        } else if (eventType === VlcEvent.POSITION_CHANGED) {
            this.player.enqueueCommand(async (player) => {
                this.props.onPosition({
                    fraction: await libvlc.getPosition(player),
                    timeMs: Number(await libvlc.getTime(player)),
                })
            })
        } else if (eventType === VlcEvent.ES_ADDED) {
            const tracks = await this.player.readTracks()
            if (tracks) this.props.onTracks(tracks)
        } else if (eventType === VlcEvent.END_REACHED) {
            this.props.onEnd()
        } else if (eventType === VlcEvent.ENCOUNTERED_ERROR) {
            this.props.onError()
        }
    }
}
