import { create } from 'zustand';

type NetworkState = { isOnline: boolean };

export const useNetworkStore = create<NetworkState>(() => ({ isOnline: true }));
