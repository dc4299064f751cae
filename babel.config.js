module.exports = api => {
  if (api.env('production') && !process.env.MUSTER_API_URL?.startsWith('https://')) {
    throw new Error('A release bundle requires MUSTER_API_URL to be an https:// URL');
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [['transform-inline-environment-variables', {include: ['MUSTER_API_URL']}]],
  };
};
