import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

const LAKE = (
  <G>
    <Rect width={100} height={100} rx={10} fill="#BFE0F0" />
    <Circle cx={78} cy={22} r={9} fill="#FDE7A6" />
    <Path d="M0 62 30 20 52 50 68 34 100 62Z" fill="#5E7F9B" />
    <Path d="M22 31 30 20 38 31 33 29 29 34Z" fill="#FFFFFF" />
    <Path d="M0 62H100V90Q100 100 90 100H10Q0 100 0 90Z" fill="#2F8AA3" />
  </G>
);

const BRICKS = (
  <G>
    <Rect width={100} height={100} rx={10} fill="#FCE5B0" />
    <Path d="M18 74V56H69V51H79V56H82V74Z" fill="#D2452F" />
    <Path d="M18 55V37H22V32H32V37H37V32H47V37H52V32H62V37H66V55Z" fill="#2D6BB4" />
  </G>
);

const GAME = (
  <G>
    <Rect width={100} height={100} rx={10} fill="#2F5D50" />
    <Path d="M33 18 49 27V45L33 54 17 45V27Z" fill="#E9B44C" />
    <Path d="M67 18 83 27V45L67 54 51 45V27Z" fill="#8DBF73" />
    <Path d="M50 47 66 56V74L50 83 34 74V56Z" fill="#DB774A" />
  </G>
);

const BOXES = [BRICKS, GAME, LAKE];

/** Three boxes fanned out, with a different one in front at each step. */
export function Illustration({ step }: { step: number }) {
  const box = (offset: number) => BOXES[(step + offset) % BOXES.length];
  return (
    <Svg aria-hidden width="100%" height={230} viewBox="0 0 260 170">
      <G transform="translate(6 48) rotate(-12) scale(0.95)">{box(0)}</G>
      <G transform="translate(161 28) rotate(12) scale(0.95)">{box(1)}</G>
      <G transform="translate(68 30) scale(1.25)">{box(2)}</G>
    </Svg>
  );
}
