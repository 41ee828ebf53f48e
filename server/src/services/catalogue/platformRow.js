import { text } from './gameRow.js';

export const PLATFORM_FIELDS = 'name,platform_family';

const MAKER_OF_FAMILY = { 1: 'playstation', 2: 'xbox', 3: 'sega', 5: 'nintendo' };

// IGDB has no family for computers or phones, so these go by name.
const COMPUTERS =
  /^(PC \(|PC-\d{4}|Mac|Linux|DOS|Web|SteamVR|Amiga$|Commodore|Amstrad [CP]|ZX|Sinclair|MSX|Apple II|Atari (ST|8)|BBC|Acorn|Sharp|FM|TRS)/;
const PHONES = /^(iOS|Android|Windows (Phone|Mobile)|BlackBerry|Palm|N-Gage|Legacy Mobile)/;

// What players call them. IGDB's own abbreviations include XONE, NGC and bbcmicro.
const SHORT_NAMES = {
  4: 'N64',
  6: 'PC',
  7: 'PS1',
  8: 'PS2',
  9: 'PS3',
  15: 'C64',
  18: 'NES',
  19: 'SNES',
  29: 'Mega Drive',
  38: 'PSP',
  46: 'PS Vita',
  48: 'PS4',
  50: '3DO',
  51: 'Famicom Disk',
  63: 'Atari ST',
  64: 'Master System',
  69: 'BBC Micro',
  78: 'Sega CD',
  82: 'Web',
  86: 'PC Engine',
  99: 'Famicom',
  150: 'PC Engine CD',
  165: 'PS VR',
  167: 'PS5',
  169: 'Xbox Series',
  390: 'PS VR2',
};

function makerOf(name, family) {
  if (PHONES.test(name)) return 'mobile';
  if (COMPUTERS.test(name)) return 'computer';
  return MAKER_OF_FAMILY[family] ?? 'other';
}

/** One of IGDB's platforms as a row of `platforms`. */
export function toPlatformRow(platform) {
  const name = text(platform.name);
  return {
    id: platform.id,
    name,
    short_name: SHORT_NAMES[platform.id] ?? name.replace(/^(Nintendo|Sega|Google) /, ''),
    maker: makerOf(name, platform.platform_family),
  };
}
