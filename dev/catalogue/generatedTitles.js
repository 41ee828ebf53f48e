const words = (text) => text.trim().split(/\s+/);

const ADJECTIVES = words(`
  Super Dark Lost Last Little Dead Final Hidden Black Eternal Wild Secret Red Iron Grand Tiny Crazy
  Golden Silent Broken Ancient Infinite Forgotten Neon Cosmic Crimson Hollow Frozen Savage Mighty
  Haunted Endless Royal Fallen Sacred Burning Rogue Lonely Electric Wicked Brave Cursed Distant
  Hungry Atomic Sunken Velvet Restless Emerald Phantom`);
const NOUNS = words(`
  World War Adventure Space Quest Legend Battle Night Dragon Star Hero Dungeon Story King Island
  City Escape Shadow Tower Magic Monster Knight Dream Hunter Time Fantasy Zombie Puzzle Soul Kingdom
  Empire Planet Fire Ninja Castle Light Road Force Arena Galaxy Heart Forest Storm Ghost Moon Blade
  Robot Garden Witch Pirate Ocean Frontier Machine Circuit Harbour Lantern Crown Voyage Signal Café
  Orchard Citadel Comet Labyrinth Outpost Requiem Canyon Paradox Summit Odyssey`);
const PASTIMES = words('Simulator Racing Tactics Tycoon Defense Party Soccer Pinball Online Golf');
const SYLLABLES = words(`
  ka ra to mi an el or is na ri ze lo va shi dor mar ten gal ion ux bel cro fen hal jin kor lum mon
  nex pho qua ros syl tar umb vor wen xan yu zor ké ō bri dra esk gry ith ost pel thu`);

/** Titles with a real catalogue's skew: a few very common words and a long tail of invented ones. */
export function createTitles({ pick, favour, between }) {
  const adjective = () => favour(ADJECTIVES);
  const noun = () => favour(NOUNS);

  function invented() {
    const word = Array.from({ length: between(2, 3) }, () => pick(SYLLABLES)).join('');
    return word[0].toUpperCase() + word.slice(1);
  }

  const subtitles = [
    () => `${adjective()} ${noun()}`,
    () => `The ${adjective()} ${noun()}`,
    () => `${noun()} of ${invented()}`,
    () => `${noun()} of the ${adjective()} ${noun()}`,
    () => `${invented()}'s ${noun()}`,
  ];
  const subtitle = () => pick(subtitles)();
  const titles = [
    subtitle,
    subtitle,
    invented,
    () => `${invented()} ${noun()}`,
    () => `${adjective()} ${invented()}`,
    () => `${invented()} ${noun()} ${favour(PASTIMES)}`,
    () => `${adjective()} ${noun()} ${noun()}`,
  ];

  return {
    title: () => pick(titles)(),
    subtitle,
    studio: () => `${invented()} ${pick(['Games', 'Studio', 'Interactive', 'Soft'])}`,
  };
}
