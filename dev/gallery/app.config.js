// The Expo project of the screenshot gallery.

module.exports = { name: 'Toran gallery', slug: 'toran-gallery', platforms: ['web'] };
