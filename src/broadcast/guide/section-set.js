/** The parsed sections of the newest version of one table. */
class SectionSet {
    constructor() {
        this.version = null
        this.lastSectionNumber = 0
        this.contentsBySectionNumber = new Map()
    }

    get isComplete() {
        return this.contentsBySectionNumber.size > this.lastSectionNumber
    }

    /** Stores `parseContent(section)` and returns true, unless that section is already stored. */
    addSection(section, parseContent) {
        if (section.version !== this.version) this.contentsBySectionNumber.clear()
        if (this.contentsBySectionNumber.has(section.sectionNumber)) return false
        this.version = section.version
        this.lastSectionNumber = section.lastSectionNumber
        this.contentsBySectionNumber.set(section.sectionNumber, parseContent(section))
        return true
    }

    getContent(sectionNumber) {
        return this.contentsBySectionNumber.get(sectionNumber)
    }

    getContents() {
        return [...this.contentsBySectionNumber.values()]
    }
}

export function getOrCreateSectionSet(sectionSets, key) {
    if (!sectionSets.has(key)) sectionSets.set(key, new SectionSet())
    return sectionSets.get(key)
}
