import { readFileSync } from 'node:fs'
import path from 'node:path'

const { SAMPLES_DIRECTORY } = process.env
if (!SAMPLES_DIRECTORY)
    throw new Error('usage: npm run test:samples -- DIRECTORY, where DIRECTORY holds samples/ and replies/')

const ROOT_DIRECTORY = path.basename(SAMPLES_DIRECTORY) === 'samples' ? path.dirname(SAMPLES_DIRECTORY) : SAMPLES_DIRECTORY
export const REPLIES_DIRECTORY = path.join(ROOT_DIRECTORY, 'replies')

export function readCapture(fileName) {
    return readFileSync(path.join(ROOT_DIRECTORY, 'samples', fileName))
}
