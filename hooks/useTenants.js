import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTablet } from "./useTablet.js";

/** The login's tenants. They are fetched afresh at first, and whenever `isOffline` changes. */
export function useTenants({ isOffline }) {
	const { tenantsQuery, queryClient } = useTablet().session;
	const { data = [], error, isFetching, refetch } = useQuery(tenantsQuery, queryClient);

	useEffect(() => {
		refetch();
	}, [refetch, isOffline]);

	return {
		tenants: data,
		isLoading: isFetching,
		error: isFetching ? null : error,
		retry: () => refetch(),
	};
}
