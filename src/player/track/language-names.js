// Hermes has no Intl.DisplayNames. Each name is followed by its ISO 639 codes.
const CODES_BY_LANGUAGE_NAME = {
    Arabic: ['ar', 'ara'],
    Basque: ['eu', 'baq', 'eus'],
    Catalan: ['ca', 'cat'],
    Chinese: ['zh', 'chi', 'zho'],
    Czech: ['cs', 'cze', 'ces'],
    Danish: ['da', 'dan'],
    Dutch: ['nl', 'dut', 'nld'],
    English: ['en', 'eng'],
    Finnish: ['fi', 'fin'],
    French: ['fr', 'fre', 'fra'],
    Gaelic: ['gd', 'gla'],
    German: ['de', 'ger', 'deu'],
    Greek: ['el', 'gre', 'ell'],
    Hindi: ['hi', 'hin'],
    Hungarian: ['hu', 'hun'],
    Irish: ['ga', 'gle'],
    Italian: ['it', 'ita'],
    Japanese: ['ja', 'jpn'],
    Korean: ['ko', 'kor'],
    Māori: ['mi', 'mao', 'mri'],
    Norwegian: ['no', 'nor'],
    'Original language': ['qaa'],
    Polish: ['pl', 'pol'],
    Portuguese: ['pt', 'por'],
    Russian: ['ru', 'rus'],
    Spanish: ['es', 'spa', 'esl'],
    Swedish: ['sv', 'swe'],
    Tagalog: ['tl', 'tgl'],
    Turkish: ['tr', 'tur'],
    Vietnamese: ['vi', 'vie'],
    Welsh: ['cy', 'wel', 'cym'],
}

export function findLanguageName(languageCode) {
    return Object.keys(CODES_BY_LANGUAGE_NAME).find((name) => CODES_BY_LANGUAGE_NAME[name].includes(languageCode))
}
