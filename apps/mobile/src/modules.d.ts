// Icons are imported one by one, since the package's index would put all thousand of them in the bundle.
declare module 'iconsax-react-nativejs/dist/esm/*' {
  const icon: import('iconsax-react-nativejs').Icon;
  export default icon;
}

declare module 'moment/locale/*';
