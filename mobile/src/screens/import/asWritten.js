/** A row as the player's file has it. */
export const asWritten = ({ title, year }) => (year ? `${title} (${year})` : title);
