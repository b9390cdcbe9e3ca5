import { subscribe } from 'valtio/vanilla'

/**
 * Does for a test what React does for the page: keeps a view mounted for `session.video` and `session.frozenVideo`.
 * `createView(props)` returns `{ seek, update(props, isCovered), close }`.
 */
export class VideoViewHost {
    constructor(session, createView) {
        Object.assign(this, { session, createView })
        this.viewsByKey = new Map()
        this.mountCount = 0
        this.closePromises = []
        subscribe(session, () => this.renderViews())
    }

    get currentView() {
        return this.viewsByKey.get(this.session.video?.key)
    }

    renderViews() {
        const videos = [this.session.frozenVideo, this.session.video].filter(Boolean)
        for (const [key, view] of this.viewsByKey) {
            if (videos.some((video) => video.key === key)) continue
            this.closePromises.push(view.close())
            this.viewsByKey.delete(key)
        }
        for (const { key, props, isCovered } of videos) {
            if (!this.viewsByKey.has(key)) {
                this.viewsByKey.set(key, this.createView(props))
                props.ref(this.viewsByKey.get(key))
                this.mountCount++
            }
            this.viewsByKey.get(key).update(props, isCovered)
        }
    }
}
