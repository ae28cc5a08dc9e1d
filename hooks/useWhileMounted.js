import { useEffect, useRef } from "react";

/**
 * `callback`, made to do nothing once this component has gone. A write can end long after its
 * dialog was closed, and must not then close the one that has taken its place.
 * @param [otherwise] is then called in its place
 */
export function useWhileMounted(callback, otherwise) {
	const isMounted = useRef(false);

	useEffect(() => {
		isMounted.current = true;
		return () => {
			isMounted.current = false;
		};
	}, []);

	return (...args) => {
		if (isMounted.current) callback(...args);
		else otherwise?.(...args);
	};
}
