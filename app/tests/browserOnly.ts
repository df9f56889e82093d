/** What a browser forgives and a phone does not. */
export const faultsOf = ({type, props, children}) => [
  ...(typeof type === 'string' && !/Text/.test(type)
    ? children
        .filter(child => typeof child === 'string' && child !== '')
        .map(text => `"${text}" is outside a Text`)
    : []),
  // Android's parser throws on these, and takes the app with it.
  ...(type === 'RNSVGPath' &&
  /NaN|Infinity|undefined|M(?![-\d .])/.test(props.d)
    ? [`A path reads ${props.d.slice(0, 60)}`]
    : []),
];
