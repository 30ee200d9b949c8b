import {useId, type ReactElement} from 'react';

/** An imaginary town behind the pins. It repeats, so it fills a map of any size. */
export function Streets(): ReactElement {
  const town = useId();
  return (
    <svg className="stand-in" aria-hidden>
      <pattern
        id={town}
        width="480"
        height="420"
        patternUnits="userSpaceOnUse"
        patternTransform="rotate(-7)">
        <path
          className="lane"
          d="M0 28H480M0 148H270M340 148H480M0 205H480M0 330H130M200 330H480M0 382H480M18 0V420M130 0V420M270 0V420M340 0V270M455 0V420"
        />
        <rect className="park" x="279" y="101" width="53" height="96" rx="8" />
        <rect className="park" x="138" y="280" width="52" height="94" rx="8" />
        <rect className="park" x="26" y="156" width="37" height="41" rx="8" />
        <path
          className="river"
          d="M-80 330Q-40 312 0 300C80 276 90 232 170 238S300 330 380 326Q420 318 480 300T560 262"
        />
        <path
          className="avenue"
          d="M0 90H480M0 270H480M72 0V420M200 0V420M400 0V420"
        />
      </pattern>
      <rect width="100%" height="100%" fill={`url(#${town})`} />
    </svg>
  );
}
