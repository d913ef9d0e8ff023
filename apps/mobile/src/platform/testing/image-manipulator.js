// Stands in for expo-image-manipulator. A picture is a file of JSON that gives its size and what it weighs when saved.
const { File, Paths } = require('expo-file-system');

const unreleased = new Set();
let written = 0;

function held(object) {
  unreleased.add(object);
  return Object.assign(object, { release: () => unreleased.delete(object) });
}

function write(content, bytes = 0) {
  const file = new File(Paths.cache, `picture-${written++}`);
  file.write(JSON.stringify(content).padEnd(bytes));
  return { uri: file.uri };
}

function manipulate(uri) {
  let size;
  const context = held({
    resize(to) {
      size = to;
      return context;
    },
    async renderAsync() {
      const { width, height, bytes } = { ...JSON.parse(await new File(uri).text()), ...size };
      const saveAsync = async ({ format, compress = 1 }) =>
        write({ width, height, format, compress }, bytes * compress);
      return held({ width, height, saveAsync });
    },
  });
  return context;
}

module.exports = {
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  unreleased,
  /** What the picker hands over: a copy in the cache. */
  pickedPicture: ({ mimeType = 'image/heic', ...picture } = {}) => ({
    mimeType,
    ...write({ width: 3024, height: 4032, bytes: 1000, ...picture }),
  }),
};
