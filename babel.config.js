module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === "web");
  return {
    presets: [["babel-preset-expo", { worklets: !isWeb }]],
    plugins: [
      // Only a phone needs each worklet's source as a string: 250 kB in all.
      isWeb && ["react-native-worklets/plugin", { omitNativeOnlyData: true }],
      api.env("test") && "@babel/plugin-transform-dynamic-import",
    ].filter(Boolean),
  };
};
