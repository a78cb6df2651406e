import { DarkTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useMemo, useState } from "react";

import { t } from "../../modules/text/index.js";
import ErrorBoundary from "../components/ErrorBoundary.jsx";
import { lazyScreen } from "../components/lazyScreen.jsx";
import { useServices } from "../context/ServicesContext.js";
import { loadCourse, loadDesign, loadStudio } from "../loadPart.js";
import { COLORS } from "../theme.js";
import { createAddresses } from "./addresses.js";
import HomeTabs from "./HomeTabs.jsx";

const Stack = createNativeStackNavigator();

const ExampleScreen = lazyScreen(loadStudio, "ExampleScreen");
const EditorScreen = lazyScreen(loadStudio, "EditorScreen");
const ViewerScreen = lazyScreen(loadStudio, "ViewerScreen");
const LensDesignScreen = lazyScreen(loadDesign, "LensDesignScreen");
const PuzzleScreen = lazyScreen(loadCourse, "PuzzleScreen");
const CourseScreen = lazyScreen(loadCourse, "CourseScreen");
const LessonScreen = lazyScreen(loadCourse, "LessonScreen");
const PracticeScreen = lazyScreen(loadCourse, "PracticeScreen");
const PresentScreen = lazyScreen(loadCourse, "PresentScreen");
const PresentLessonScreen = lazyScreen(loadCourse, "PresentLessonScreen");
const WorksheetScreen = lazyScreen(loadCourse, "WorksheetScreen");
const TASK_SCREENS = Object.entries({
  tasks: "TasksScreen",
  newTask: "NewTaskScreen",
  bundledTask: "BundledTaskScreen",
  tryTask: "TryTaskScreen",
  task: "TaskScreen",
  answers: "AnswersScreen",
  arrival: "ArrivalScreen",
}).map(([name, screen]) => ({ name, component: lazyScreen(loadCourse, screen) }));

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: COLORS.page, primary: COLORS.accent },
};

// From iOS 26 a swipe anywhere goes back, which would take drags from the ruler and the 3D view.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };
// A pen stroke from the left edge must not go back.
const PRESENTING = { gestureEnabled: false, autoHideHomeIndicator: true };
const titled = ({ route }) => ({ title: t(`shell:titles.${route.name}`) });
const PAGE_TITLE = {
  formatter: (options) =>
    options?.title ? t("shell:pageTitle", { title: options.title }) : t("shell:appName"),
};

// After a failure, the address still names the screen that failed.
const STUDIO_HOME = { routes: [{ name: "home", state: { routes: [{ name: "studio" }] } }] };

export default function Navigator() {
  const { sitePath } = useServices().device;
  const addresses = useMemo(() => createAddresses(sitePath), [sitePath]);
  const [restarted, setRestarted] = useState(false);
  useEffect(() => SplashScreen.hide(), []);
  return (
    <ErrorBoundary onRestart={() => setRestarted(true)}>
      <NavigationContainer
        theme={THEME}
        linking={addresses}
        documentTitle={PAGE_TITLE}
        initialState={restarted ? STUDIO_HOME : undefined}
      >
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name="home" component={HomeTabs} />
          <Stack.Group screenOptions={titled}>
            <Stack.Screen name="example" component={ExampleScreen} />
            <Stack.Screen name="editor" component={EditorScreen} />
            <Stack.Screen name="viewer" component={ViewerScreen} />
            <Stack.Screen name="design" component={LensDesignScreen} />
            <Stack.Screen name="puzzle" component={PuzzleScreen} />
            <Stack.Screen name="present" component={PresentScreen} options={PRESENTING} />
            <Stack.Screen
              name="presentLesson"
              component={PresentLessonScreen}
              options={PRESENTING}
            />
            <Stack.Screen name="worksheet" component={WorksheetScreen} />
            <Stack.Screen name="lesson" component={LessonScreen} />
            <Stack.Screen name="practice" component={PracticeScreen} />
            {TASK_SCREENS.map((screen) => (
              <Stack.Screen key={screen.name} {...screen} />
            ))}
          </Stack.Group>
          <Stack.Screen name="course" component={CourseScreen} />
          <Stack.Screen
            name="about"
            getComponent={() => require("../screens/AboutScreen.jsx").default}
          />
        </Stack.Navigator>
      </NavigationContainer>
    </ErrorBoundary>
  );
}
