// jest-expo mocks the ExpoGo native module, which development and release builds do not contain.
import { NativeModulesProxy } from "expo-modules-core";
import { NativeModules } from "react-native";

delete NativeModulesProxy.ExpoGo;
delete NativeModules.ExpoGo;
