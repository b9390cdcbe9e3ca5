import { startBundler } from '../../../dev/server/bundler.js'

export default async function startSharedBundler() {
    process.env.BUNDLER_ORIGIN = await startBundler()
}
