// Read by Jest. Metro applies this preset by default.
module.exports = { presets: ['babel-preset-expo'] };
