/** Every player made, in order. */
export const players = [];

export const setAudioModeAsync = jest.fn(async () => {});

export const createAudioPlayer = jest.fn((source, options) => {
  const player = {
    source,
    options,
    loop: false,
    playing: false,
    released: false,
    play: jest.fn(() => {
      if (player.released) throw new Error('Cannot use a shared object that was already released');
      player.playing = true;
    }),
    pause: () => void (player.playing = false),
    remove() {},
    release: () => void (player.released = true),
  };
  players.push(player);
  return player;
});

export const playing = () => players.filter((player) => player.playing);
