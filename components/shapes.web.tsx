// Their props are new whenever they are drawn, so React Compiler's cache would only cost.
"use no memo";

import type { SVGProps } from "react";

// In a browser the library's shapes are these same elements, at several times the cost of each redraw.

type Props<Shape> = SVGProps<Shape> & { testID?: string };

export const Svg = (props: SVGProps<SVGSVGElement>) => <svg {...props} />;

export const Line = ({ testID, ...props }: Props<SVGLineElement>) => <line {...props} data-testid={testID} />;

export const Path = ({ testID, ...props }: Props<SVGPathElement>) => <path {...props} data-testid={testID} />;
