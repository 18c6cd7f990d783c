import { QueryClient } from "@tanstack/react-query";

const isRefusal = ({ status }) => status >= 400 && status < 500;

// With networkMode "always", a call made offline fails visibly instead of running later.
export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: "always",
        retry: (failureCount, error) => failureCount < 1 && !isRefusal(error),
      },
      mutations: { networkMode: "always" },
    },
  });
